<?xml version="1.0" encoding="utf-8"?>
<resources>
  <dimen name="overlay_width">216dp</dimen>
  <dimen name="overlay_initial_x">16dp</dimen>
  <dimen name="overlay_initial_y">160dp</dimen>
</resources>
