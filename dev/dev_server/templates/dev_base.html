{% extends "base.html" %}
{% block style %}
main, form { display: grid; gap: 0.5rem; }
h2 { margin-top: 0.75rem; font-size: 0.8125rem; color: var(--muted); }
button, input { font: inherit; color: inherit; border: 0; }
button { cursor: pointer; }
.card { padding: 0.5rem 1rem; min-height: 3rem; text-align: left; }
a.card { color: inherit; text-decoration: none; }
small { display: block; color: var(--muted); }
{% endblock %}
