<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup does not cover transfers to a new phone.
     The stored token cannot be decrypted there, because its key stays in the keystore. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
