<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:; img-src data:; base-uri 'none'; form-action 'none'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Meniscus for desktop</title>
    <link rel="icon" href="../assets/icon.png?inline" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>This page needs JavaScript. Open it in a web browser.</noscript>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
