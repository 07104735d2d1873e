<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="../../assets/icon.svg" />
    <link rel="stylesheet" href="./frame.css" />
    <title>Champa Office preview</title>
  </head>
  <body>
    <iframe title="Champa Office" src="./app.html"></iframe>
    <aside id="panel"></aside>
    <script type="module" src="./LoginPanel.tsx"></script>
  </body>
</html>
