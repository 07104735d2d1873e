<resources>
    <string name="app_name">Champa Office</string>
</resources>
