<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Streamside</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }

      #root {
        display: flex;
        height: 100%;
      }

      @media (min-width: 600px) {
        .phone-frame body {
          display: grid;
          place-items: center;
          background: #dde3e0;
        }

        .phone-frame #root {
          width: 390px;
          height: min(844px, 100vh);
          overflow: hidden;
          border-radius: 24px;
          box-shadow: 0 12px 48px rgb(0 0 0 / 20%);
          /* Makes #root the containing block of popups with position: fixed. */
          contain: paint;
        }
      }

      @media (min-width: 600px) and (prefers-color-scheme: dark) {
        .phone-frame body {
          background: #2b3231;
        }
      }
    </style>
    <script>
      // The content editor is laid out for a desktop.
      if (!location.pathname.startsWith('/editor')) {
        document.documentElement.classList.add('phone-frame');
      }
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
