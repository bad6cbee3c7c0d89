<!-- The equivalent of data_extraction_rules.xml up to Android 11. -->
<full-backup-content>
    <exclude domain="file" path="photos" />
</full-backup-content>
