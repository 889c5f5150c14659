<?xml version="1.0" encoding="utf-8"?>
<!-- A self-hosted server has its own authority, which the user installs. Certificates are always checked. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
