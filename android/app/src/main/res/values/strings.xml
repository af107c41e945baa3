<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name">Leeward</string>
  <string name="call_channel_name">Talk controls</string>
  <string name="overlay_close">Close the floating controls</string>
</resources>
