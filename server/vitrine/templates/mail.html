<!doctype html>
<html lang="{{ mail.language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ mail.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f2f2f2; color: #171717; font: 15px/1.4 Inter, Helvetica, Arial, sans-serif">
    <div style="max-width: 440px; margin: 0 auto; overflow-wrap: anywhere">
      <p style="color: #9c3f00; font-size: 19px; font-weight: 700">Vitrine</p>
      <div style="padding: 20px; border-radius: 16px; background: #ffffff">
        <h1 style="margin: 0 0 12px; font-size: 21px">{{ mail.subject }}</h1>
        <p style="margin: 0; white-space: pre-line">{{ mail.body }}</p>
        {% if action_url %}
        <a href="{{ action_url }}" style="display: block; margin-top: 20px; padding: 14px; border-radius: 14px; background: #ffcca7; color: #171717; font-weight: 700; text-align: center; text-decoration: none">{{ mail.action_label }}</a>
        {% endif %}
      </div>
      <p style="color: #5c5c5c; font-size: 13px; text-align: center">
        {{ "Choisissez les alertes que vous recevez dans Profil › Alertes par e-mail." if mail.language == "fr" else "Choose which alerts you get in Profile › E-mail alerts." }}
      </p>
    </div>
  </body>
</html>
