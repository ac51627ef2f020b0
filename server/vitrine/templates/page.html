<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}Vitrine{% endblock %}</title>
    {% block head %}{% endblock %}
    <style>
      :root { color-scheme: light dark; --page: #f2f2f2; --surface: #fff; --text: #171717; --secondary: #5c5c5c; --field: #e8e8e8; --primary: #ffcca7; --link: #9c3f00; --loss: #b3242a; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #010101; --surface: #151515; --text: #fff; --secondary: #a0a0a0; --field: #282828; --primary: #5f2a06; --link: #ff8b3e; --loss: #ff6369; }
      }
      * { box-sizing: border-box; }
      body { max-width: 440px; margin: 0 auto; padding: 24px 16px; background: var(--page); color: var(--text); font: 500 15px/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
      header { margin-bottom: 16px; color: var(--link); font-size: 19px; font-weight: 700; }
      main { display: grid; gap: 12px; padding: 20px 16px; border-radius: 16px; background: var(--surface); }
      form, label { display: grid; gap: 8px; }
      h1, p { margin: 0; }
      h1 { font-size: 24px; line-height: 1.25; }
      img { max-width: 100%; max-height: 320px; margin: 0 auto; border-radius: 4px; }
      input { width: 100%; height: 48px; padding: 0 14px; border: 0; border-radius: 12px; background: var(--field); color: inherit; font: inherit; font-size: 16px; }
      .secondary { color: var(--secondary); }
      .error { color: var(--loss); }
      .button { display: grid; place-items: center; min-height: 48px; border: 0; border-radius: 14px; background: var(--primary); color: var(--text); font: inherit; font-weight: 700; text-decoration: none; cursor: pointer; }
    </style>
  </head>
  <body>
    <header>Vitrine</header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
