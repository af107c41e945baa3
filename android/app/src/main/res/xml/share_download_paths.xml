<?xml version="1.0" encoding="utf-8"?>
<!-- Overrides react-native-share's resource of the same name: the directories that may be shared. -->
<paths>
  <cache-path name="cache" path="/" />
  <files-path name="recordings" path="recordings/" />
</paths>
