<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/images/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="60"
  android:viewportHeight="60">
  <group android:translateX="-24" android:translateY="-25.5">
    <path android:fillColor="#ffffff" android:pathData="M59,37 C68.5,37 76,42.5 79,50 L61,50 C57.5,50 55.5,52.3 55.8,55 C56.1,57.6 58,59.3 61,59.9 L81.2,63.6 L80.2,70.4 C79.8,73 77.6,74.6 75,74.2 L46.5,69.4 C44.3,69 42.6,67.8 41.6,65.8 C40.2,63 39.5,59.8 39.5,56.5 C39.5,45.5 48,37 59,37 Z" />
    <path android:fillAlpha="0.45" android:fillColor="#ffffff" android:pathData="M61.5,52.5 L79.9,52.5 C80.8,55.2 81.3,58 81.3,61.1 L61.5,57.4 C59.5,57 58.4,56.1 58.3,54.8 C58.2,53.5 59.3,52.5 61.5,52.5 Z" />
  </group>
  <group android:translateX="-24" android:translateY="-24">
    <path android:pathData="M32,45 L37,45 M27.5,53.5 L34.5,53.5 M31,62 L35.5,62" android:strokeColor="#ffffff" android:strokeLineCap="round" android:strokeWidth="3.2" />
  </group>
</vector>
