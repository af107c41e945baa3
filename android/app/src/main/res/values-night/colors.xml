<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="window_background">#000000</color>
  <color name="surface">#1a1a1a</color>
  <color name="border">#383838</color>
  <color name="text">#ffffff</color>
  <color name="text_secondary">#aaaaaa</color>
</resources>
