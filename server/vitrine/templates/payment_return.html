{% extends "page.html" %}
{% block head %}<meta http-equiv="refresh" content="0; url={{ app_scheme }}://payment-return" />{% endblock %}
{% block content %}
{% if language == "fr" %}
<h1>La suite est dans Vitrine</h1>
<p class="secondary">Vous pouvez fermer cette page&nbsp;: l’application affiche le résultat du paiement.</p>
{% else %}
<h1>Continue in Vitrine</h1>
<p class="secondary">You can close this page: the app shows the result of your payment.</p>
{% endif %}
<a class="button" href="{{ app_scheme }}://payment-return">{{ "Revenir à Vitrine" if language == "fr" else "Back to Vitrine" }}</a>
{% endblock %}
