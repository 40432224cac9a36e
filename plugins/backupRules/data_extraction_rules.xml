<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Past 25 MB Android backs up nothing to the cloud, so photos go only by direct transfer. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="sharedpref" path="SecureStore.xml" />
    <exclude domain="file" path="widgets" />
    <exclude domain="file" path="widget_images" />
    <exclude domain="file" path="journal/photos" />
  </cloud-backup>
  <device-transfer>
    <exclude domain="sharedpref" path="SecureStore.xml" />
    <exclude domain="file" path="widgets" />
    <exclude domain="file" path="widget_images" />
  </device-transfer>
</data-extraction-rules>
