{% extends "base.html" %}
{% set open_day_label %}<em>Not assigned</em>{% endset %}
{% macro render_calls(calls) %}
{% if position_count > 1 and calls %}
{# The optional end tags of dt and dd are omitted, which keeps six positions under 15 KB. #}
<dl>{% for call in calls %}<dt>{{ call.position_name }}<dd>{{ call.display_name or open_day_label }}{% endfor %}</dl>
{%- else %}
<p class="name">{{ calls and calls[0].display_name or open_day_label }}</p>
{%- endif %}
{% endmacro %}
{% block title %}{{ group_name }} · Who is on call{% endblock %}
{% block style %}{% include "public_schedule.css.jinja" %}{% endblock %}
{% block content %}
<header>
<h1>{{ group_name }}</h1>
<p class="caption">{{ date_label }} · {{ time_zone_label }}</p>
</header>
<section class="card now">
{% if position_count %}
<h2>On call now</h2>
{{ render_calls(current_calls) }}
<p class="muted">Until {{ "today" if is_hand_off_today else "tomorrow" }} at {{ hand_off_time }}</p>
{% else %}
<p>This group’s schedule is not shown here. Call the office to reach whoever is on call.</p>
{% endif %}
{% if call_in_line %}
<a class="button" href="{{ phone_uri }}"><svg viewBox="0 0 24 24" aria-hidden="true"><path d="M14.5 16.7 17 15h3a2 2 0 0 1 2 2v3a2 2 0 0 1-2 2A18 18 0 0 1 2 4a2 2 0 0 1 2-2h3a2 2 0 0 1 2 2v3L7.3 9.5a14 14 0 0 0 7.2 7.2"/></svg>Call {{ call_in_line }}</a>
{% endif %}
</section>
{% if position_count %}
<section>
<h2 class="caption">Today and the next {{ days | length - 1 }} days</h2>
<ol class="card">
{% for day_label, calls in days %}
<li><h3>{% if loop.first %}Today{% if is_hand_off_today %} from {{ hand_off_time }}{% endif %}{% else %}{{ day_label }}{% endif %}</h3>{{ render_calls(calls) }}</li>
{% endfor %}
</ol>
</section>
{% endif %}
<footer class="caption">Updated at {{ render_time }}. This page refreshes by itself.</footer>
{% endblock %}
