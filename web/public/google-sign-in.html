<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Streamside</title>
  </head>
  <body>
    <script>
      // services/browser/googleSignIn.js reads the response and closes this window.
      window.opener?.postMessage(
        {googleResponse: location.hash.slice(1)},
        location.origin,
      );
    </script>
  </body>
</html>
