{% extends "accounts/outcome.html" %}
{% block outcome %}
{% if language == "fr" %}
<h1>Mot de passe modifié</h1>
<p class="secondary">Tous vos appareils ont été déconnectés. Connectez-vous avec votre nouveau mot de passe.</p>
{% else %}
<h1>Password changed</h1>
<p class="secondary">All your devices were signed out. Sign in with your new password.</p>
{% endif %}
{% endblock %}
