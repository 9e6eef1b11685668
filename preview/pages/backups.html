<article lang="en">
  <h1>A backup is a restore that you have tried</h1>

  <p>
    Most home servers have a backup job. Far fewer have a backup. The difference shows on the evening when a disk starts
    to click, and you learn that the job has been copying an empty folder since the spring.
  </p>
  <h2>Three copies</h2>
  <p>
    Keep three copies, on two kinds of storage, with one of them somewhere else. Each guards against a different bad
    day, and a mirror guards against only one: it repeats a deletion as faithfully as it repeats everything else.
  </p>
  <figure>
    <img
      src="/pages/copies.svg"
      width="640"
      height="360"
      alt="A server, with arrows to a disk beside it and to a distant house"
    />
    <figcaption>One copy to work on, one within reach, one far away.</figcaption>
  </figure>
  <table>
    <thead>
      <tr>
        <th>Copy</th>
        <th>Survives</th>
        <th>Back in</th>
      </tr>
    </thead>
    <tbody>
      <tr>
        <td>Hourly snapshot</td>
        <td>A slip of the hand</td>
        <td>A minute</td>
      </tr>
      <tr>
        <td>Disk on the shelf</td>
        <td>A dead server</td>
        <td>An hour</td>
      </tr>
      <tr>
        <td>Disk at a friend’s</td>
        <td>Fire, flood, theft</td>
        <td>A day</td>
      </tr>
    </tbody>
  </table>
  <h2>Databases come first</h2>
  <p>
    A database that is copied while it runs may be caught halfway through a write. Ask it for a dump and back that up.
    Let the script stop at the first error, so that a failed dump never passes for a good one.
  </p>
  <pre><code>#!/bin/sh
set -eu

pg_dump --format=custom --file=/srv/dumps/cloud.dump cloud
restic backup /srv/dumps /srv/files
restic forget --keep-daily 7 --keep-monthly 12 --prune</code></pre>
  <h2>The monthly drill</h2>
  <p>
    Once a month, pick a file that you would hate to lose and bring it back with <code>restic restore</code>, on another
    computer, using only what you would have after a fire. The first rehearsal usually fails for a simple reason: the
    password to the backup is kept on the server that it protects.
  </p>
  <p>
    Write the steps on paper and put them where someone else could find them. It takes ten minutes, and it turns a hope
    into something that you know.
  </p>
</article>
