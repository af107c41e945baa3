<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/window_background" />
  <item android:width="128dp" android:height="128dp" android:gravity="center">
    <shape android:shape="oval">
      <solid android:color="@color/primary" />
    </shape>
  </item>
  <item android:width="192dp" android:height="192dp" android:drawable="@drawable/ic_launcher_foreground" android:gravity="center" />
</layer-list>
