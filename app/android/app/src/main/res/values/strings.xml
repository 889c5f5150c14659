<resources>
    <string name="app_name">Sitewave</string>
</resources>
