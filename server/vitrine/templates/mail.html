{# Mail clients can block images, drop <style> and ignore `white-space`, so the light theme relies on none of them. -#}
<!doctype html>
<html lang="{{ mail.language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{ mail.subject }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        body { background: #010101 !important; color: #ffffff !important; }
        .brand { color: #ff8b3e !important; }
        .card { background: #151515 !important; }
        .button { background: #5f2a06 !important; color: #ffffff !important; }
        .footer { color: #a0a0a0 !important; }
      }
    </style>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f2f2f2; color: #171717; font: 16px/1.45 Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif">
    <div style="max-width: 440px; margin: 0 auto; overflow-wrap: anywhere">
      <p class="brand" style="margin: 0 0 16px; color: #9c3f00; font-size: 24px; font-weight: 700; text-align: center">Vitrine</p>
      <div class="card" style="padding: 24px 20px; border-radius: 16px; background: #ffffff">
        <h1 style="margin: 0; font-size: 22px; line-height: 1.25">{{ mail.subject }}</h1>
        {% for paragraph in mail.body.splitlines() if paragraph %}
        <p style="margin: 12px 0 0">{{ paragraph }}</p>
        {% endfor %}
        {% if action_url %}
        <a class="button" href="{{ action_url }}" style="display: block; margin-top: 20px; padding: 13px; border-radius: 14px; background: #ffcca7; color: #171717; font-weight: 700; text-align: center; text-decoration: none">{{ mail.action_label }}</a>
        {% endif %}
      </div>
      <p class="footer" style="margin: 16px; color: #5c5c5c; font-size: 13px; text-align: center">
        {% if mail.language == "fr" %}Les alertes de commandes, de messages et d’envies se règlent dans Vitrine, sous Profil › Alertes par e-mail.
        {% else %}Manage order, message and wishlist alerts in Vitrine, under Profile › E-mail alerts.{% endif %}
      </p>
    </div>
  </body>
</html>
