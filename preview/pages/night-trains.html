<article lang="en">
  <h1>In praise of the night train</h1>

  <p>
    A night train is slow only if you count the hours that you spend asleep. You board after dinner in the middle of one
    city, and step down before breakfast in the middle of another. No other way of travelling gives you back the whole
    of both days.
  </p>
  <figure>
    <img
      src="/pages/train.svg"
      width="640"
      height="360"
      alt="A train with lit windows crossing a viaduct under the moon"
    />
    <figcaption>Somewhere between two time zones.</figcaption>
  </figure>
  <h2>Choosing a bed</h2>
  <p>
    There are usually three ways to spend the night. A seat is cheap, and you will remember why. A couchette is a padded
    shelf in a compartment for four or six, with a sheet, a blanket and strangers. A sleeper has a real mattress, a
    basin, and a door that you can call your own.
  </p>
  <p>
    Take the top bunk if you want to be left alone, and the bottom one if you want the window. Ask for the middle of the
    carriage, away from the wheels and the doors.
  </p>
  <h2>What to bring</h2>
  <ul>
    <li>Water and supper, since the dining car may have stayed behind.</li>
    <li>Earplugs, for the hour when carriages are shunted between trains.</li>
    <li>Something to read that needs no signal. Tunnels and forests have none.</li>
  </ul>
  <h2>The morning</h2>
  <p>
    The best moment comes when you lift the blind. The roofs are a different shape, the signs are in another language,
    and a lake that you have never heard of is going past in the first light. An aeroplane tells you that you have
    arrived. A train lets you find it out for yourself.
  </p>
  <p>
    Leave a generous margin before any onward connection. Night trains give way to freight, and an hour’s delay is best
    enjoyed as an extra hour in bed.
  </p>
</article>
