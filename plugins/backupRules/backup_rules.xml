<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Past 25 MB Android backs up nothing, so photos are left out to keep the text safe. -->
<full-backup-content>
  <exclude domain="sharedpref" path="SecureStore.xml" />
  <exclude domain="file" path="widgets" />
  <exclude domain="file" path="widget_images" />
  <exclude domain="file" path="journal/photos" />
</full-backup-content>
