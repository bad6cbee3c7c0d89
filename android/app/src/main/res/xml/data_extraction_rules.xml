<!-- Android 12 and later. An app over the 25 MB cloud quota is not backed up at all; a device transfer keeps the photos. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="photos" />
    </cloud-backup>
</data-extraction-rules>
