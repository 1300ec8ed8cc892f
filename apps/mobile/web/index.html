<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Natural Hair</title>
    <script type="module" src="./main.ts"></script>
  </head>
  <body></body>
</html>
