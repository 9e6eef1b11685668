<article lang="en">
  <h1>A first sourdough loaf, without the mystique</h1>

  <p>
    Bread asks for four things: flour, water, salt and time. A starter is only the first two, left on the counter until
    wild yeast moves in. If yours doubles within six hours of a feed and smells of yoghurt and apples, it is ready,
    whatever its age.
  </p>
  <figure>
    <img src="/pages/loaf.svg" width="640" height="360" alt="A round loaf with three cuts in its crust" />
    <figcaption>Three shallow cuts give the loaf room to rise.</figcaption>
  </figure>
  <h2>What goes in</h2>
  <p>
    Bakers weigh everything against the flour, so a recipe grows or shrinks without any fuss. These amounts make one
    loaf, and a dough that is firm enough to handle on a first try.
  </p>
  <table>
    <thead>
      <tr>
        <th>Ingredient</th>
        <th>Weight</th>
        <th>Of the flour</th>
      </tr>
    </thead>
    <tbody>
      <tr>
        <td>Strong white flour</td>
        <td>500 g</td>
        <td>100%</td>
      </tr>
      <tr>
        <td>Water, lukewarm</td>
        <td>340 g</td>
        <td>68%</td>
      </tr>
      <tr>
        <td>Lively starter</td>
        <td>100 g</td>
        <td>20%</td>
      </tr>
      <tr>
        <td>Salt</td>
        <td>10 g</td>
        <td>2%</td>
      </tr>
    </tbody>
  </table>
  <h2>The day before</h2>
  <ol>
    <li>Stir it all together until no dry flour is left. Cover the bowl and wait for half an hour.</li>
    <li>
      With a wet hand, pull one side of the dough up and fold it over. Go once around the bowl. Do that three more
      times, half an hour apart.
    </li>
    <li>
      Leave it until it has grown by half and wobbles when you nudge the bowl. That can take four hours in summer and
      eight in winter.
    </li>
    <li>Shape it into a tight ball, lay it seam up in a floured banneton, and put it in the fridge for the night.</li>
  </ol>
  <h2>The morning</h2>
  <p>
    Heat a lidded iron pot in the oven at 240 °C. Turn the cold dough into it, cut the top, and bake for twenty minutes
    with the lid on and twenty-five with it off. The trapped steam keeps the crust soft while the loaf is still growing.
  </p>
  <blockquote><p>Watch the dough, and let the clock be a suggestion.</p></blockquote>
  <p>
    Then comes the hard part. The inside is still setting as it cools, so leave the knife alone for an hour. A dense
    loaf nearly always wanted more time in the bowl, and it still makes very good toast.
  </p>
</article>
