<!doctype html>
<html lang="en">
  <head>
    <!-- viteConfig.js replaces this with the head of web/index.html. -->
  </head>
  <body>
    <div id="root"></div>
    <aside id="dev-panel" aria-label="Dev panel"></aside>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
