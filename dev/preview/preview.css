/* Makes the browser lay out and draw what a phone does without these rules. */

input,
textarea {
	outline: none;
}

/* Tailwind's base styles, as Metro compiles them, color the empty field itself light gray. */
input:placeholder-shown,
textarea:placeholder-shown {
	color: var(--placeholderTextColor) !important;
}

/* A multiline TextInput grows with its text. */
textarea[aria-label='Message'] {
	field-sizing: content;
}

/* A View with CONTENT_SIZED_CHILDREN does not scroll. */
[style*='overflow: scroll'] {
	overflow: visible !important;
}
