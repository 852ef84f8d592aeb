{# The content of an OnCallCard, for a group's page and for a board. #}
{% set open_label %}<em>Not assigned</em>{% endset %}
{% macro render_next(turn) %}
<p class="muted">Next: {{ turn.name or open_label }}{% if turn.position_name %} ({{ turn.position_name }}){% endif %}{% if turn.start_label %}, from {{ turn.start_label }}{% endif %}</p>
{%- endmacro %}
{% macro render_phone_link(link, position_name=None) %}
<a class="button" href="{{ link.uri }}">Call {% if position_name %}{{ position_name }}: {% endif %}{{ link.label }}</a>
{%- endmacro %}
{% macro render_card(card) %}
<div class="turns">
{% for turn in card.running %}
<div>
{% if turn.position_name %}
<h3>{{ turn.position_name }}</h3>
{% endif %}
<p class="name">{{ turn.name or open_label }}</p>
{% if turn.covered_name %}
<p>Covering for {{ turn.covered_name }}</p>
{% endif %}
{% if turn.end_label %}
<p class="muted">{{ turn.end_label }}</p>
{% endif %}
{% if turn.successor %}
{{ render_next(turn.successor) }}
{% endif %}
{% if turn.phone_link %}
{{ render_phone_link(turn.phone_link, turn.position_name) }}
{% endif %}
</div>
{% else %}
<div>
{% if card.has_public_position %}
<p class="name idle">Nobody is on call now</p>
{% for turn in card.upcoming %}
{{ render_next(turn) }}
{% else %}
<p class="muted">There is no call in the next two weeks.</p>
{% endfor %}
{% else %}
<p>This group’s schedule is not shown here. Call the office to reach whoever is on call.</p>
{% endif %}
</div>
{% endfor %}
</div>
{% if card.phone_link %}
{{ render_phone_link(card.phone_link) }}
{% endif %}
{% endmacro %}
