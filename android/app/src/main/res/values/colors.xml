<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#fcfcfc</color>
    <color name="accent">#6e56cf</color>
    <color name="icon_background">#14121f</color>
</resources>
