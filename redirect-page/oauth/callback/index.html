<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <meta name="color-scheme" content="light dark" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; style-src 'unsafe-inline'; script-src 'unsafe-inline'"
    />
    <title>Return to Tillway</title>
    <style>
      body {
        display: grid;
        min-height: 100vh;
        margin: 0;
        place-items: center;
        font:
          1.0625rem/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      main {
        max-width: 22rem;
        padding: 1.5rem;
      }
      h1 {
        margin: 0;
        font-size: 1.75rem;
      }
      p {
        margin: 0.5rem 0 2rem;
      }
      a {
        display: block;
        padding: 1rem;
        border-radius: 0.875rem;
        background: CanvasText;
        color: Canvas;
        font-weight: 600;
        text-decoration: none;
      }
      a:active {
        opacity: 0.8;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Return to Tillway</h1>
      <p>You have finished with Square. If Tillway does not open by itself, tap the button.</p>
      <a id="open-app" href="tillway://oauth/callback">Open Tillway</a>
    </main>
    <script>
      // Square redirects only to HTTPS, so this page passes the query on to the app's scheme.
      // The link is the fallback for browsers that block an automatic navigation to an app.
      const link = document.getElementById('open-app');
      link.href += location.search;
      location.replace(link.href);
    </script>
  </body>
</html>
