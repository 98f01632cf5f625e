<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>Meniscus</title>
    <link rel="icon" href="/favicon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
        background: black;
      }
      #root {
        display: flex;
      }
      /* A phone's scroll indicators take no width. */
      * {
        scrollbar-width: none;
      }
      /* A covered screen keeps its layout on a phone. With none, a list would take its rows to be 0 high and render all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
