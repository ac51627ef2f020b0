<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}Vitrine{% endblock %}</title>
    <link rel="icon" href="/icon.png" />
    {% block head %}{% endblock %}
    <style>
      :root { color-scheme: light dark; --page: #f2f2f2; --surface: #fff; --text: #171717; --secondary: #5c5c5c; --field: #e8e8e8; --tile: #f2f2f2; --primary: #ffcca7; --accent: #d45500; --link: #9c3f00; --gain: #146c45; --loss: #b3242a; --orange-tint: #ffe8d7; --green-tint: #ddf3e4; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #010101; --surface: #151515; --text: #fff; --secondary: #a0a0a0; --field: #282828; --tile: #212121; --primary: #5f2a06; --accent: #f76808; --link: #ff8b3e; --gain: #4cc38a; --loss: #ff6369; --orange-tint: #441f04; --green-tint: #113123; }
      }
      * { box-sizing: border-box; }
      :focus-visible { outline: 2px solid var(--accent); }
      body { max-width: 440px; margin: 0 auto; padding: 24px 16px; background: var(--page); color: var(--text); font: 500 15px/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
      header { display: flex; align-items: center; justify-content: center; gap: 10px; margin-bottom: 20px; font-size: 21px; font-weight: 700; }
      header img { border-radius: 10px; }
      main { display: grid; gap: 12px; padding: 20px; border-radius: 16px; background: var(--surface); }
      footer { padding: 16px; color: var(--secondary); font-size: 13px; text-align: center; }
      form { display: grid; gap: 12px; }
      label { display: grid; gap: 6px; font-size: 13px; }
      h1, p { margin: 0; }
      h1 { font-size: 24px; line-height: 1.25; }
      input { width: 100%; height: 48px; padding: 0 14px; border: 0; border-radius: 12px; background: var(--field); color: inherit; font: inherit; font-size: 16px; }
      input:read-only { background: var(--tile); color: var(--secondary); }
      .secondary { color: var(--secondary); }
      .hint { margin-top: -6px; font-size: 13px; }
      .error { color: var(--loss); }
      .button { display: grid; place-items: center; min-height: 48px; padding: 6px 16px; border: 0; border-radius: 14px; background: var(--primary); color: var(--text); font: inherit; font-size: 16px; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
      .button:active { opacity: 0.7; }
      .message { display: grid; justify-items: center; gap: 8px; padding: 12px 0 8px; text-align: center; text-wrap: balance; }
      .sticker { width: 70px; height: 70px; margin-bottom: 12px; padding: 18px; border-radius: 22px; background: var(--orange-tint); fill: none; stroke: var(--link); stroke-width: 1.6; stroke-linecap: round; stroke-linejoin: round; rotate: -5deg; }
      .sticker.check { background: var(--green-tint); stroke: var(--gain); stroke-width: 2.2; }
      .photos { display: flex; gap: 8px; overflow-x: auto; scroll-snap-type: x mandatory; }
      .photos img { flex: 1 0 86%; min-width: 0; height: 280px; padding: 12px; border-radius: 12px; background: var(--tile); object-fit: contain; scroll-snap-align: center; }
      .price { font-size: 28px; }
      .notice { padding: 12px; border-radius: 12px; background: var(--orange-tint); }
      .description { white-space: pre-line; }
    </style>
  </head>
  <body>
    <header><img src="/icon.png" alt="" width="40" height="40" />Vitrine</header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      {% block footer %}{{ "L’application des collectionneurs de jeux vidéo" if language == "fr" else "The app for video game collectors" }}{% endblock %}
    </footer>
  </body>
</html>
