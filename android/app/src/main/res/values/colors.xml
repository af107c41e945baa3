<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="primary">#2563eb</color>
  <color name="window_background">#f0f2f5</color>
  <color name="surface">#ffffff</color>
  <color name="border">#d5d9de</color>
  <color name="text">#111111</color>
  <color name="text_secondary">#5a6068</color>
</resources>
