{% extends "message.html" %}
{% set icon = "phone" %}
{% block heading %}{% if language == "fr" %}La suite est dans Vitrine{% else %}Continue in Vitrine{% endif %}{% endblock %}
{% block message %}
{% if language == "fr" %}Vous pouvez fermer cette page&nbsp;: l’application affiche le résultat du paiement.
{% else %}You can close this page: the app shows the result of your payment.{% endif %}
{% endblock %}
{% set app_path = "payment-return" %}
{% block head %}<meta http-equiv="refresh" content="0; url={{ app_scheme }}://{{ app_path }}" />{% endblock %}
