<resources>
    <color name="brand">#1e293b</color>
</resources>
