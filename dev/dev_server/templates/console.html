{% extends "dev_base.html" %}
{% block title %}Evencall development{% endblock %}
{% block content %}
<h1>Evencall development</h1>
<h2>Auto-fill model</h2>
<form method="post" action="/dev/model">
<p>The model is {{ "returning errors, so auto-fill uses the fallback" if is_model_failing else "working" }}.</p>
<button class="button" name="is_failing" value="{{ not is_model_failing }}">{{ "Restore the model" if is_model_failing else "Make the model fail" }}</button>
</form>
<h2>Inbox</h2>
{% for message in messages | reverse %}
<a class="card" href="/dev/inbox/{{ loop.revindex0 }}">{{ message["Subject"] }}<small>To {{ message["To"] }}</small></a>
{% else %}
<p class="muted">No e-mail has been sent since the server started.</p>
{% endfor %}
{% endblock %}
