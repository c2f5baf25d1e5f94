<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. allowBackup="false" turns cloud backup off. -->
<data-extraction-rules>
    <device-transfer>
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
