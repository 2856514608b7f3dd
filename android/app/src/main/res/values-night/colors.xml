<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#111111</color>
    <color name="accent">#baa7ff</color>
</resources>
