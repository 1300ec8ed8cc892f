<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Read photos</title>
  <input type="file" aria-label="Photo" />
  <script type="module" src="./main.ts"></script>
</html>
