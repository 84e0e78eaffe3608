<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta
      name="description"
      content="Habits, Scripture, prayer, a journal and your small group." />
    <link rel="icon" href="/icon.png" />
    <title>Streamside</title>
    <style>
      body {
        margin: 0;
        overflow: hidden;
        background: #e4eeea;
      }

      #root {
        display: flex;
        height: 100dvh;
      }

      @media (prefers-color-scheme: dark) {
        body {
          background: #0e1918;
          color: #e4eeea;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Streamside.</noscript>
    <div id="root"></div>
  </body>
</html>
