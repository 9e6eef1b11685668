<article lang="en">
  <h1>Tomatoes on a small balcony</h1>

  <p>
    A tomato plant wants six hours of sun, a bucket of soil and someone who comes home every evening. If your balcony
    can offer the first, the other two are easy to arrange, and by August you will be giving fruit to the neighbours.
  </p>
  <h2>Pick a small kind</h2>
  <p>
    Cordon tomatoes climb until the frost stops them, and need a stake and weekly pruning. Bush tomatoes reach knee
    height and then put everything into fruit. Where it is windy, choose a bush with cherry-sized fruit, which ripens
    weeks before the large kinds do.
  </p>
  <table>
    <thead>
      <tr>
        <th>Month</th>
        <th>What to do</th>
      </tr>
    </thead>
    <tbody>
      <tr>
        <td>March</td>
        <td>Sow on a warm windowsill</td>
      </tr>
      <tr>
        <td>April</td>
        <td>Move each seedling to its own pot</td>
      </tr>
      <tr>
        <td>May</td>
        <td>Plant out, once nights stay above 10 °C</td>
      </tr>
      <tr>
        <td>July</td>
        <td>Feed weekly, and start picking</td>
      </tr>
      <tr>
        <td>October</td>
        <td>Bring the green ones indoors</td>
      </tr>
    </tbody>
  </table>
  <h2>Plant deep, water evenly</h2>
  <p>
    Bury the stem up to its first leaves, and it will grow roots all along the buried part. Use a pot of at least
    fifteen litres. A small one dries out by lunchtime, and a plant that swings between drought and flood answers with
    split skins.
  </p>
  <p>
    Water the soil and keep the leaves dry. A layer of straw on top, which gardeners call a mulch, slows the drying. Few
    bees visit the fifth floor, so tap the flowering stems as you pass: the shake is all that they need to set fruit.
  </p>
</article>
