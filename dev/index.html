<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Leeward</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="app"></div>
    <aside id="panel"></aside>
    <script type="module" src="./index.js"></script>
  </body>
</html>
