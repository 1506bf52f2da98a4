<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#000000" />
    <title>Sign in to Doorstep</title>
    <style>
      body {
        display: grid;
        place-items: center;
        min-height: 100vh;
        margin: 0;
        background: #000000;
        color: #b3b3b3;
        font: 1rem/1.5 "Noto Sans", system-ui, sans-serif;
        text-align: center;
      }
      main {
        max-width: 21rem;
        padding: 2rem 1.5rem;
      }
      h1 {
        margin: 1.5rem 0 0.5rem;
        color: #ffffff;
        font-size: 1.625rem;
        line-height: 1.25;
      }
      a {
        display: block;
        margin: 2rem 0 1.5rem;
        padding: 1rem;
        border-radius: 2rem;
        background: #62c268;
        color: #06210a;
        font-weight: 700;
        text-decoration: none;
      }
      a:active {
        opacity: 0.8;
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="80" height="80" viewBox="0 0 96 96" role="img" aria-label="Doorstep">
        <rect width="96" height="96" rx="26" fill="#62c268" />
        <g stroke-width="6" stroke-linecap="round" stroke-linejoin="round">
          <path d="M48 21 19 46h8v27h42V46h8z" fill="#06210a" stroke="#06210a" />
          <path d="m38 53 7.5 7.5L59 45" fill="none" stroke="#62c268" />
        </g>
      </svg>
      {% if code %}
      <h1>You’re nearly in</h1>
      <p>Open the Doorstep app to finish signing in.</p>
      <a href="doorstep://magic-link?code={{ code }}">Open Doorstep</a>
      <small>Nothing happening? Open this link on the phone that has Doorstep installed.</small>
      {% else %}
      <h1>This link is incomplete</h1>
      <p>Tap the button in your e-mail again, or ask for a new link on Doorstep’s sign-in screen.</p>
      {% endif %}
    </main>
  </body>
</html>
