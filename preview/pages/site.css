body {
  margin: 0;
  font:
    18px/1.6 Georgia,
    serif;
  color: #26221d;
  background: #fffdf8;
}
nav,
footer {
  padding: 14px 20px;
  font:
    14px system-ui,
    sans-serif;
  background: #f1ebdd;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}
nav b {
  margin-inline-end: auto;
}
a {
  color: #8a3b12;
}
main {
  max-width: 38em;
  margin: auto;
  padding: 0 20px 24px;
}
h1,
h2 {
  line-height: 1.2;
}
h1 {
  font-size: 1.7em;
}
figure {
  margin: 24px 0;
}
img {
  max-width: 100%;
  height: auto;
}
figcaption {
  font-size: 0.8em;
  color: #655d50;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9em;
}
th,
td {
  padding: 6px 8px;
  text-align: start;
  border-bottom: 1px solid #ddd4c0;
}
pre {
  padding: 12px;
  overflow-x: auto;
  font-size: 0.75em;
  background: #f1ebdd;
}
blockquote {
  margin-inline: 20px;
  font-style: italic;
}
