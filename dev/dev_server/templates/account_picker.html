{% extends "dev_base.html" %}
{% block title %}Pick an account{% endblock %}
{% block content %}
<h1>Pick an account</h1>
<p class="muted">Development sign-in, in place of Microsoft.</p>
<form method="post">
{% for account in accounts %}
<button class="card" name="email" value="{{ account.email }}">{{ account.name }}<small>{{ account.description }}</small></button>
{% endfor %}
</form>
<form method="post">
<h2><label for="email">Any other address</label></h2>
<input class="card" id="email" name="email" type="email" placeholder="x@example.org" required>
<button class="button">Sign in</button>
</form>
<form method="post">
<h2>Simulate a failure</h2>
{% for label, description in errors.items() %}
<button class="card" name="error_description" value="{{ description }}">{{ label }}</button>
{% endfor %}
</form>
{% endblock %}
