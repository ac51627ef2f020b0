{% extends "accounts/outcome.html" %}
{% block outcome %}
{% if language == "fr" %}
<h1>Ce lien n’est plus valable</h1>
<p class="secondary">Il a expiré ou a déjà servi. Demandez-en un nouveau depuis l’application.</p>
{% else %}
<h1>This link is no longer valid</h1>
<p class="secondary">It has expired or was already used. Ask for a new one in the app.</p>
{% endif %}
{% endblock %}
