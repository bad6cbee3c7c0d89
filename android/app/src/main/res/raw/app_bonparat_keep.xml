<?xml version="1.0" encoding="utf-8"?>
<!-- Notifee looks the icon up by name, which resource shrinking cannot see. React Native generates its own keep.xml. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification" />
