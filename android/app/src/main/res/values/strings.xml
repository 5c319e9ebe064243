<resources>
    <string name="app_name">Gremio</string>
</resources>
