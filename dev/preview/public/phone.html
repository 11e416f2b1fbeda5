<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Zanat</title>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #e9ecf2;
      }
      iframe {
        width: min(390px, 100vw);
        height: min(844px, 100vh);
        border: 0;
        outline: 1px solid #c6ccd9;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Zanat"></iframe>
  </body>
</html>
