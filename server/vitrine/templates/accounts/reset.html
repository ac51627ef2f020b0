{% extends "page.html" %}
{% block content %}
{% set is_french = language == "fr" %}
<h1>{{ "Choisissez un mot de passe" if is_french else "Choose a password" }}</h1>
<form method="post" action="?">
  <input type="hidden" name="token" value="{{ token }}" />
  <label>
    {{ "Adresse e-mail" if is_french else "E-mail address" }}
    <input type="email" autocomplete="username" value="{{ user.email }}" readonly />
  </label>
  <label>
    {{ "Nouveau mot de passe" if is_french else "New password" }}
    <input type="password" name="password" autocomplete="new-password" minlength="{{ min_length }}" maxlength="{{ max_length }}" aria-describedby="rule" required autofocus />
  </label>
  <p id="rule" class="{{ 'error' if is_refused else 'secondary' }}">
    {% if is_french %}De {{ min_length }} à {{ max_length }} caractères.{% else %}From {{ min_length }} to {{ max_length }} characters.{% endif %}
  </p>
  <button class="button">{{ "Enregistrer" if is_french else "Save" }}</button>
</form>
{% endblock %}
