{% extends "message.html" %}
{% set icon = "lock" %}
{% block heading %}{% if language == "fr" %}Choisissez un mot de passe{% else %}Choose a password{% endif %}{% endblock %}
{% block message %}
{% if language == "fr" %}Il remplacera l’ancien, et tous vos appareils seront déconnectés.
{% else %}It will replace the old one, and all your devices will be signed out.{% endif %}
{% endblock %}
{% block action %}
{% set is_french = language == "fr" %}
<form method="post" action="?">
  <input type="hidden" name="token" value="{{ token }}" />
  <label>
    {{ "Adresse e-mail" if is_french else "E-mail address" }}
    <input type="email" autocomplete="username" value="{{ user.email }}" readonly />
  </label>
  <label>
    {{ "Nouveau mot de passe" if is_french else "New password" }}
    <input type="password" name="password" autocomplete="new-password" minlength="{{ min_length }}" maxlength="{{ max_length }}" aria-describedby="rule" aria-invalid="{{ is_refused | lower }}" required autofocus />
  </label>
  <p id="rule" class="hint {{ 'error' if is_refused else 'secondary' }}">
    {% if is_french %}De {{ min_length }} à {{ max_length }} caractères.{% else %}From {{ min_length }} to {{ max_length }} characters.{% endif %}
  </p>
  <button class="button">{{ "Enregistrer" if is_french else "Save" }}</button>
</form>
{% endblock %}
