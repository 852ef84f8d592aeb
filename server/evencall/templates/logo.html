<svg width="64" height="64" viewBox="0 0 76 76" role="img" aria-label="Evencall">
<rect width="76" height="76" rx="18" fill="#0a6fdb"/>
<g fill="#fff">
<rect x="17.5" y="23.5" width="27" height="10.5" rx="5.25"/><circle cx="53.5" cy="28.75" r="5.25" opacity=".65"/>
<circle cx="22.75" cy="47.25" r="5.25" opacity=".65"/><rect x="31.75" y="42" width="27" height="10.5" rx="5.25"/>
</g>
</svg>
