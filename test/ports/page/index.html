<!doctype html>
<title>The client, with no screens</title>
<script type="module" src="./main.ts"></script>
