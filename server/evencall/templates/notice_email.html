{% extends "email_base.html" %}
{% block heading %}{{ message.body }}{% endblock %}
{% block content %}
<p style="margin: 0">Open <strong>{{ message.title }}</strong> in Evencall on your phone for the details.</p>
{% endblock %}
{% block footer %}To stop these e-mails, go to More, then Settings.{% endblock %}
