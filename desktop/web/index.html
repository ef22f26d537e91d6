<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Storage Cleaner</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <header id="strip"></header>
    <main id="app"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
