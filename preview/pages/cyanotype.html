<article lang="en">
  <h1>Printing with sunlight: how a cyanotype works</h1>

  <p>
    The cyanotype is photography with almost everything taken away. It needs no camera, no darkroom and no silver. Paper
    is brushed with two salts of iron, something is laid on top, and the sun does the rest. The developer is tap water.
  </p>
  <figure>
    <img src="/pages/fern.svg" width="640" height="360" alt="The white outline of a frond on deep blue paper" />
    <figcaption>Where the leaf lay, the paper stays white.</figcaption>
  </figure>
  <h2>Why it turns blue</h2>
  <p>
    Ultraviolet light changes the iron in one salt into a form that reacts with the other. Together they make Prussian
    blue, a pigment that does not dissolve. Wherever a shadow fell, the salts are unchanged, and they simply rinse away.
  </p>
  <p>
    Engineers copied their drawings this way for the better part of a century, which is why a plan is still called a
    blueprint.
  </p>
  <h2>Making one</h2>
  <ol>
    <li>
      In dim light, and wearing gloves, coat heavy watercolour paper with the mixture from a kit. Let it dry in a
      drawer.
    </li>
    <li>Arrange a fern, a feather or a piece of lace on it, and press it flat under glass.</li>
    <li>
      Put it in the sun until the yellow-green has turned to a dull bronze. At noon in summer, that is about ten
      minutes.
    </li>
    <li>Rinse it until the water runs clear, and hang it up.</li>
  </ol>
  <p>
    A wet print looks pale, and it is tempting to call it a failure. Wait a day. The blue deepens as it takes up oxygen
    from the air. A print that has faded on a bright wall will even recover, if it is given a few weeks in the dark.
  </p>
</article>
