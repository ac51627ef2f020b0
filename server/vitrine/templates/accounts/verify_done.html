{% extends "accounts/outcome.html" %}
{% block outcome %}
{% if language == "fr" %}
<h1>Adresse confirmée</h1>
<p class="secondary">Merci&nbsp;! Vous pouvez retourner dans l’application.</p>
{% else %}
<h1>Address confirmed</h1>
<p class="secondary">Thank you! You can go back to the app.</p>
{% endif %}
{% endblock %}
