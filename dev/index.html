<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Lucerna</title>
    <style>
      html,
      body,
      #root {
        background: #0d3f41;
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
        user-select: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
